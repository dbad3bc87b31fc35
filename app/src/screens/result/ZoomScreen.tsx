import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useTryOn } from '@/queries/tryOns';
import { AlwaysDark } from '@/theme';
import { QueryStateScreen } from '../shared/QueryState';
import { describeLook, useResultPicture } from './useResultPicture';
import { Zoomable } from './Zoomable';

export function ZoomScreen({ navigation, route }: ScreenProps<'Zoom'>) {
  const { t } = useTranslation(['result', 'common']);
  const query = useTryOn(route.params.id);
  const result = query.data?.results.find(({ path }) => path === route.params.path);
  const uri = useResultPicture(result).data;
  if (!query.data || !result) return <QueryStateScreen query={query} />;

  const title = result.size === null ? undefined : t('size.title', { size: result.size });
  const close = (
    <IconButton
      icon={X}
      label={t('common:close')}
      testID="zoom-close"
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <AlwaysDark>
      <Screen testID="zoom-screen" layout="fill" header={<Header title={title} leading={close} />}>
        <Zoomable
          uri={uri}
          label={describeLook(query.data)}
          aspect={result.width / result.height}
        />
      </Screen>
    </AlwaysDark>
  );
}
