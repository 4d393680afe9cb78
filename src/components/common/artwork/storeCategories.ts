import AirVent from 'lucide-react-native/icons/air-vent';
import Bike from 'lucide-react-native/icons/bike';
import Laptop from 'lucide-react-native/icons/laptop';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import type { Tone } from '../../../theme';
import type { IconComponent } from './Icon';

const CATEGORY_ICONS = {
  appliances: { icon: Refrigerator, tone: 'accent' },
  gadgets: { icon: Smartphone, tone: 'violet' },
  computers: { icon: Laptop, tone: 'success' },
  furniture: { icon: Sofa, tone: 'warning' },
  bikes: { icon: Bike, tone: 'danger' },
  cooling: { icon: AirVent, tone: 'teal' },
  other: { icon: ShoppingBag, tone: 'accent' },
} satisfies Record<string, { icon: IconComponent; tone: Tone }>;

export type StoreCategory = keyof typeof CATEGORY_ICONS;

export const STORE_CATEGORIES = Object.keys(CATEGORY_ICONS) as StoreCategory[];

/** An unknown or missing `category` gives `other`. */
export function resolveCategory(category?: string | null): StoreCategory {
  const name = category?.toLowerCase();
  return STORE_CATEGORIES.find((candidate) => candidate === name) ?? 'other';
}

/** Props to spread into an IconTile or a ListRow. */
export function getCategoryIcon(category?: string | null) {
  return CATEGORY_ICONS[resolveCategory(category)];
}
