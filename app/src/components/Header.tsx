import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { margin, size } from '@/theme';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  title?: string;
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, onBack, leading, trailing }: Props) {
  const { t } = useTranslation();
  return (
    <FontScaleLimit area="singleLine">
      <Row gap="sm" style={styles.header}>
        <Row gap="sm" fill>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('back')}
              testID="header-back"
              onPress={onBack}
            />
          )}
          {leading}
        </Row>
        {title !== undefined && (
          <Text role="heading" preset="strong" centred numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
        <Row gap="sm" fill justify="flex-end">
          {trailing}
        </Row>
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.header, paddingHorizontal: margin.pictures, zIndex: 1 },
  title: { maxWidth: '52%' },
});
