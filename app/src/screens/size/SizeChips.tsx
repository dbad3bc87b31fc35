import type { SizeRow } from '@hemline/domain';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components';

interface Props {
  label: string;
  testID: string;
  rows: SizeRow[];
  value: string | null;
  onChange: (size: string) => void;
  /** Further chips. */
  children?: ReactNode;
}

export function SizeChips({ label, testID, rows, value, onChange, children }: Props) {
  return (
    <ChipGroup label={label}>
      {rows.map(({ size }) => (
        <Chip
          key={size}
          label={size}
          testID={`${testID}-${size}`}
          selected={size === value}
          onPress={() => onChange(size)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
