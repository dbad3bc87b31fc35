import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Row } from '@/components';
import { radius, themedStyles } from '@/theme';

interface Props {
  count: number;
  page: number;
  onChange: (page: number) => void;
}

/** Where the carousel stands, between buttons that turn it without a gesture. */
export function PageDots({ count, page, onChange }: Props) {
  const { t } = useTranslation('batch', { keyPrefix: 'morning' });
  const styles = useStyles();
  return (
    <Row gap="sm" justify="center">
      <IconButton
        kind="bare"
        icon={ChevronLeft}
        label={t('previous')}
        testID="morning-previous"
        disabled={page === 0}
        onPress={() => onChange(page - 1)}
      />
      <Row aria-hidden gap="sm">
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={[styles.dot, index === page && styles.current]} />
        ))}
      </Row>
      <IconButton
        kind="bare"
        icon={ChevronRight}
        label={t('next')}
        testID="morning-next"
        disabled={page === count - 1}
        onPress={() => onChange(page + 1)}
      />
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colours.border },
  current: { width: 18, backgroundColor: colours.ink },
}));
