import { launchImageLibrary } from 'react-native-image-picker';
import { JPEG, phone } from '../../../jest/phone';
import { openGallery } from './gallery';

const writePickerFile = name => phone.writeTemporary(JPEG, `rn_image_picker_lib_temp_${name}.jpg`);

beforeEach(() => phone.reset());

test('copies that the picker makes and does not return are deleted', async () => {
  launchImageLibrary.mockImplementationOnce(async () => {
    writePickerFile('duplicate');
    return { assets: [{ uri: writePickerFile('returned') }] };
  });

  const { assets } = await openGallery({ mediaType: 'photo' });

  expect(phone.temporaryFiles()).toEqual([assets[0].uri]);
});

test('an earlier selection, which may still be in use, is not deleted', async () => {
  const earlierUri = writePickerFile('earlier');

  await openGallery({ mediaType: 'photo' });

  expect(phone.temporaryFiles()).toContain(earlierUri);
});
