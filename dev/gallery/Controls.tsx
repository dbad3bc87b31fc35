import Camera from 'lucide-react-native/icons/camera';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  Button,
  Chip,
  ChipGroup,
  Field,
  IconButton,
  ListRow,
  PickerField,
  Row,
  Segmented,
  Stack,
} from '@/components';
import { sample } from './sample';

const SIZES = [
  { value: 'S', label: 'Small' },
  { value: 'M', label: 'Medium', note: 'Recommended' },
  { value: 'L', label: 'Large' },
];

export function Controls() {
  const [size, setSize] = useState('M');
  return (
    <>
      <Stack gap="sm">
        <Button icon={Camera} {...sample('Filled')} />
        <Row gap="sm">
          <Button fill kind="outline" {...sample('Outline')} />
          <Button fill kind="quiet" {...sample('Quiet')} />
        </Row>
        <Row gap="sm">
          <Button fill compact busy {...sample('Busy')} />
          <Button fill compact disabled {...sample('Disabled')} />
          <Button fill compact destructive {...sample('Destructive')} />
        </Row>
        <Row gap="sm">
          {(['raised', 'flat', 'filled', 'bare'] as const).map(kind => (
            <IconButton key={kind} kind={kind} icon={Plus} {...sample(kind)} />
          ))}
        </Row>
      </Stack>
      <Stack gap="sm">
        <ChipGroup label="Sizes">
          {SIZES.map(({ value, label }) => (
            <Chip
              key={value}
              {...sample(label)}
              selected={value === size}
              onPress={() => setSize(value)}
            />
          ))}
        </ChipGroup>
        <Segmented
          label="Size"
          testID="sample-size"
          options={SIZES}
          value={size}
          onChange={setSize}
        />
      </Stack>
      <Stack gap="md">
        <Field
          label="Chest"
          testID="sample-chest"
          defaultValue="92.5"
          trailing="cm"
          hint="Round the fullest part."
        />
        <Field
          label="Waist"
          testID="sample-waist"
          defaultValue="250"
          trailing="cm"
          error="Enter 20 cm to 200 cm."
        />
        <PickerField value="Top · T-shirt" {...sample('Category')} />
      </Stack>
      <Stack>
        <ListRow icon={Camera} description="With a description" value="Value" {...sample('Row')} />
        <ListRow icon={LogOut} destructive {...sample('Destructive row')} />
      </Stack>
    </>
  );
}
