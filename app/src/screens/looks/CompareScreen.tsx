import type { TryOn } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Chip, ChipGroup, Header, Portrait, Screen, Stack, Tappable, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useTryOns } from '@/queries/tryOns';
import { margin, radius, space, themedStyles } from '@/theme';
import { describeLook, useResultPicture } from '../result/useResultPicture';
import { FailureNotice } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>) {
  const { t } = useTranslation('looks');
  const styles = useStyles();
  const query = useTryOns();
  const { left, right } = route.params;
  const looks = [left, right].flatMap(id => query.data?.find(look => look.id === id) ?? []);
  if (looks.length < 2) {
    return (
      <QueryStateScreen title={t('compare.title')} query={{ ...query, data: query.data && null }} />
    );
  }
  return (
    <Screen
      testID="compare-screen"
      layout="fill"
      header={<Header title={t('compare.title')} onBack={() => navigation.goBack()} />}
    >
      <ScrollView contentContainerStyle={styles.pair}>
        {looks.map((look, side) => (
          <Side key={side} look={look} />
        ))}
      </ScrollView>
    </Screen>
  );
}

function Side({ look }: { look: TryOn }) {
  const { t } = useTranslation(['looks', 'size', 'result']);
  const styles = useStyles();
  const navigation = useNavigation();
  const height = Math.min(useWindowDimensions().height * 0.62, 500);
  const [size, setSize] = useState(look.results[0]?.size);
  const result = look.results.find(each => each.size === size);
  const picture = useResultPicture(result);
  const sizes = look.sizes.filter(each => look.results.some(drawn => drawn.size === each));
  const fit = result?.fits[0]?.fit;

  return (
    <Stack fill gap="sm" testID="compare-look">
      <Tappable
        label={describeLook(look)}
        testID="compare-open"
        style={[styles.pane, { height }]}
        onPress={() => navigation.navigate('Result', { id: look.id })}
      >
        {result && <Portrait uri={picture.data} framing={result} />}
        <FailureNotice error={picture.error} testID="compare-error" />
      </Tappable>
      <Stack style={styles.facts}>
        <Text preset="label" numberOfLines={1}>
          {look.pieces.map(({ name }) => name).join(', ')}
        </Text>
        <Text preset="small" colour="muted" testID="compare-facts">
          {[size && t('size', { size }), fit && t(`size:fit.${fit}`)].filter(Boolean).join(' · ')}
        </Text>
        {sizes.length > 1 && (
          <ChipGroup label={t('result:size.label')}>
            {sizes.map(each => (
              <Chip
                key={each}
                label={each}
                testID={`compare-size-${each}`}
                selected={each === size}
                onPress={() => setSize(each)}
              />
            ))}
          </ChipGroup>
        )}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  pair: { flexDirection: 'row', gap: space.xs, padding: margin.pictures, paddingTop: space.xs },
  pane: {
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colours.panel,
    overflow: 'hidden',
  },
  facts: { paddingHorizontal: space.xs },
}));
