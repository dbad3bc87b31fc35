import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

export function CrashBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen testID="crash-screen" layout="fill">
      <StateView
        icon={TriangleAlert}
        title={t('crash.title')}
        body={t('crash.body')}
        testID="crash"
      >
        <Button label={t('crash.restart')} testID="crash-restart" onPress={resetErrorBoundary} />
      </StateView>
    </Screen>
  );
}
