import type { TryOn, TryOnResult } from '@hemline/domain';
import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen, Text, useLayoutSize } from '@/components';
import { margin, space } from '@/theme';
import { Comparison } from './Comparison';
import { FitReport } from './FitReport';
import { ResultActions } from './ResultActions';
import { SizeSwitcher } from './SizeSwitcher';
import { stageSize } from './stageSize';

interface Props {
  header: ReactNode;
  tryOn: TryOn;
  first: TryOnResult;
  /** The photo it was made from; null where that is not on this phone. */
  before: string | null | undefined;
  discarding: boolean;
  onDiscard: () => void;
}

export function FinishedTryOn({ header, tryOn, first, before, discarding, onDiscard }: Props) {
  const { t } = useTranslation('result');
  const [size, setSize] = useState(first.size);
  const [room, onLayout] = useLayoutSize();
  const result = tryOn.results.find(each => each.size === size) ?? first;
  const { height, width } = stageSize(room, first);

  return (
    <Screen
      testID="result-screen"
      layout="fill"
      header={header}
      footer={<ResultActions tryOn={tryOn} discarding={discarding} onDiscard={onDiscard} />}
    >
      <ScrollView contentContainerStyle={styles.column} onLayout={onLayout}>
        <View style={{ height }}>
          <Comparison tryOn={tryOn} result={result} before={before} width={width} />
        </View>
        {size !== null && <SizeSwitcher tryOn={tryOn} size={size} onChange={setSize} />}
        <FitReport tryOn={tryOn} result={result} />
        <Text preset="caption" colour="muted" centred style={styles.note}>
          {t('method')}
          {tryOn.status === 'done' &&
            ` ${t('keptUntil', { date: format(tryOn.expiresAt, 'd MMMM') })}`}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm, paddingHorizontal: margin.pictures, paddingTop: space.xs },
  note: { padding: space.sm },
});
