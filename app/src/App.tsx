import './translations';
import { Shell } from './components';
import { Navigation } from './navigation/Navigation';
import { DataProvider } from './queries/DataProvider';
import { useProfile } from './queries/profile';

export function App() {
  return (
    <DataProvider>
      <ThemedApp />
    </DataProvider>
  );
}

function ThemedApp() {
  const theme = useProfile().data?.theme ?? 'system';
  return (
    <Shell preference={theme}>
      <Navigation />
    </Shell>
  );
}
