import { memo, type ComponentType, type ReactNode } from 'react';
import type { ColorName } from './palette';
import { sizes, useColors } from './theme';

/** A Lucide icon. Import each from `lucide-react-native/icons/<name>`: Metro bundles whole modules. */
export type IconComponent = ComponentType<{ color?: string; size?: number }>;

type Props = { icon: IconComponent; color?: ColorName; size?: 'smallIcon' | 'icon' | 'largeIcon' };

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'muted',
  size = 'icon',
}: Props): ReactNode {
  return <Glyph color={useColors()[color]} size={sizes[size]} />;
});
