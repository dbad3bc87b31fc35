import type { Category } from '@hemline/domain';

/** What hangs on a rail, in the order of the network's last planes. */
export const HUNG_CATEGORIES: Category[] = ['top', 'bottom', 'dress', 'jacket'];
