import { Refusal, type Product } from '@hemline/domain';
import { kindOfTitle } from '../kindOfTitle';
import { anyOf, asName, fold } from '../words';
import { declaredProducts } from './declared';
import { attribute, parsePage, textOf, type Page } from './markup';
import { announcedTitles, brandOf, ownProducts, titleOf } from './naming';
import { chartsOf } from './pageCharts';
import { picturesOf, type PictureAddresses } from './pictures';

type ProductPage = Omit<Product, 'productUrl' | 'pictures'> & { pictures: PictureAddresses[] };

const BUY = anyOf(`add_to_(?:shopping.)?(?:cart|bag|basket) buy_(?:it.)?now in_den_warenkorb
  ajouter_au_panier anadir aggiungi adicionar comprar in_winkel* do_koszyka i_varukorg*
  в_корзину`);
const CHALLENGE = anyOf(`just_a_moment access_denied attention_required captcha robot
  are_you_(?:a.)?human verif* security_check interruption before_you_continue cookies? consent
  privacy forbidden blocked`);
/** A list of products has a button for each. */
const MOST_BUY_BUTTONS = 3;

function offersOneThing(page: Page): boolean {
  if (page.meta('og:type').some(type => /product(?:.item)?$/i.test(type))) return true;
  if (page.meta('product:price:amount', 'og:price:amount').length > 0) return true;
  const buttons = ['button', 'input', 'a']
    .flatMap(page.named)
    .filter(control =>
      BUY.test(fold(attribute(control, 'value', 'alt').slice(0, 60) + ' ' + textOf(control, 60))),
    );
  return buttons.length > 0 && buttons.length <= MOST_BUY_BUTTONS;
}

function noProduct(page: Page): Refusal {
  return CHALLENGE.test(fold(announcedTitles(page).join(' ')))
    ? new Refusal('shop_blocked', 'The shop showed a challenge or a consent page.')
    : new Refusal('not_a_product', 'The page does not show one product with a picture.');
}

/** Reads a shop's page, and makes no request. `charset` is the one that its server declared. */
export function readProductPage(bytes: Buffer, url: string, charset?: string): ProductPage {
  const page = parsePage(bytes, url, charset);
  const own = ownProducts(page, declaredProducts(page));
  if (own.length === 0 && !offersOneThing(page)) throw noProduct(page);

  const brand = asName(brandOf(page, own));
  const title = asName(titleOf(page, own, brand));
  // Those after the first are the same product in other colours.
  const declared = own.find(({ images }) => images.length > 0)?.images ?? [];
  const pictures = picturesOf(page, declared, title ?? '');
  if (pictures.length === 0) throw noProduct(page);
  const titles = [title ?? '', ...announcedTitles(page)];
  const category = titles.map(text => kindOfTitle(text, brand).category).find(Boolean) ?? null;
  return { title, brand, category, pictures, charts: chartsOf(page, titles, category) };
}
