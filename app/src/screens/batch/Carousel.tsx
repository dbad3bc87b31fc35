import type { Batch, TryOn } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button, Header, IconButton, Pager, Row, Screen, Text } from '@/components';
import { PageDots } from './PageDots';
import { ResultPage } from './ResultPage';
import { SummaryPage } from './SummaryPage';
import { useDecisions } from './useDecisions';
import { useSaveOnClose } from './useSaveOnClose';

/** A night's results, one to a page, and then their summary. */
export function Carousel({ batch, tryOns }: { batch: Batch; tryOns: TryOn[] }) {
  const { t } = useTranslation(['batch', 'common']);
  const navigation = useNavigation();
  const { cards, decisions, page, setPage, changed, decide, undo } = useDecisions(
    tryOns.filter(({ resultUrl }) => resultUrl),
  );
  const saving = useSaveOnClose(batch, decisions);
  const atSummary = page === cards.length;
  const close = () => navigation.goBack();

  const header = (
    <Header
      title={
        atSummary ? t('morning.title') : t('morning.place', { place: page + 1, of: cards.length })
      }
      onBack={close}
      trailing={
        cards.length > 0 && (
          <IconButton
            icon={Undo}
            label={t('morning.undo')}
            testID="morning-undo"
            disabled={!changed || saving}
            onPress={undo}
          />
        )
      }
    />
  );
  const actions = (
    <>
      {atSummary || saving ? (
        <Button label={t('common:done')} testID="morning-done" busy={saving} onPress={close} />
      ) : (
        <Row gap="sm">
          <Button
            fill
            kind="outline"
            icon={ArrowDown}
            label={t('morning.discard')}
            testID="morning-discard"
            onPress={() => decide(page, 'discarded')}
          />
          <Button
            fill
            icon={ArrowUp}
            label={t('morning.keep')}
            testID="morning-keep"
            onPress={() => decide(page, 'kept')}
          />
        </Row>
      )}
      {cards.length > 0 && (
        <Text preset="caption" colour="muted" centred>
          {t(atSummary ? 'morning.lastChance' : 'morning.hint')}
        </Text>
      )}
    </>
  );

  const pages = [
    ...cards.map((card, index) => (
      <ResultPage
        key={card.tryOn.id}
        {...card}
        current={index === page}
        onDecide={decision => decide(index, decision)}
      />
    )),
    <SummaryPage
      key="summary"
      cards={cards}
      failed={tryOns.filter(({ status }) => status === 'failed')}
      skipped={batch.skipped}
      onShow={setPage}
    />,
  ];

  return (
    <Screen testID="morning-screen" layout="fill" header={header} footer={actions}>
      <Pager testID="morning-pager" pages={pages} page={page} onPageChange={setPage} />
      {cards.length > 0 && <PageDots count={pages.length} page={page} onChange={setPage} />}
    </Screen>
  );
}
