import type { TryOn } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import SquareSplit from 'lucide-react-native/icons/square-split-horizontal';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FontScaleLimit, IconButton, PhotoStage, Row, Stack, Text } from '@/components';
import { usePicture } from '@/queries/pictures';
import { margin, space } from '@/theme';
import { describeLook } from '../result/useResultPicture';
import { QueryState } from '../shared/QueryState';
import { SwipeCard } from './SwipeCard';

type Props = { tryOn: TryOn } & Omit<ComponentProps<typeof SwipeCard>, 'children'>;

export function ResultPage({ tryOn, ...card }: Props) {
  const { t } = useTranslation(['batch', 'size', 'result']);
  const navigation = useNavigation();
  const [result] = tryOn.results;
  const picture = usePicture(result?.path);
  const facts = [
    result?.size ? t('result:size.title', { size: result.size }) : t('size:advice.noChart'),
    tryOn.fit && t(`size:fit.${tryOn.fit}`),
  ];

  return (
    <Stack fill gap="md" style={styles.page}>
      <SwipeCard {...card}>
        <PhotoStage uri={picture.data} framing={result} label={describeLook(tryOn)}>
          {!picture.data && <QueryState query={picture} />}
        </PhotoStage>
      </SwipeCard>
      <FontScaleLimit area="pinned">
        <Row gap="md" style={styles.caption}>
          <Stack fill>
            <Text preset="strong" numberOfLines={1}>
              {tryOn.pieces[0]?.name}
            </Text>
            <Text preset="small" colour="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <IconButton
            kind="flat"
            icon={SquareSplit}
            label={t('morning.open')}
            testID="morning-open"
            disabled={!card.current}
            onPress={() => navigation.navigate('Result', { id: tryOn.id })}
          />
        </Row>
      </FontScaleLimit>
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: margin.pictures, paddingTop: space.xs, overflow: 'hidden' },
  caption: { paddingLeft: margin.text - margin.pictures, zIndex: -1 },
});
