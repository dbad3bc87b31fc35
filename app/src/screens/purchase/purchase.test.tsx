import { garments, reportPurchaseCall } from '@hemline/domain';
import { aGarment, fill, openApp, phone, press, screen, server } from '../../../jest';

const shopPiece = changes =>
  server.put(
    garments,
    aGarment({ source: 'shop', owned: false, status: 'wishlist', brand: 'Northloom', ...changes }),
  );

test('a piece without a chart is bought in a typed size, and then kept', async () => {
  const { id } = shopPiece();
  const reported = server.answer(reportPurchaseCall, () => {
    server.put(garments, { ...server.get(garments, id), status: 'kept', owned: true });
    return null;
  });
  await openApp({ at: ['Garment', { id }] });
  await press('purchase-bought');
  await fill('purchase-typed-size', ' 38 ');
  await press('purchase-confirm');
  expect(server.get(garments, id)).toMatchObject({ status: 'bought', boughtSize: '38' });

  await press('purchase-verdict');
  await press('verdict-kept');
  expect(reported).toHaveBeenCalledWith({ garmentId: id, verdict: 'kept' });
  expect(await screen.findByText('Kept in size 38')).toBeOnTheScreen();
});

test('the reminder asks for a verdict, says when that needs a connection, and can be put off', async () => {
  shopPiece({ status: 'bought', name: 'Quay shirt' });
  await openApp();
  expect(await screen.findByTestId('purchase-reminder')).toHaveTextContent(/Quay shirt/);

  phone.setOnline(false);
  await press('purchase-reminder');
  await press('verdict-tooSmall');
  expect(screen.getByTestId('verdict-error')).toHaveTextContent(/Needs connection/);

  await press('sheet-close');
  await press('purchase-reminder-later');
  expect(screen.queryByTestId('purchase-reminder')).toBeNull();
});
