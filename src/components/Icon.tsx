import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type Tone, useSkin } from '../theme/skin';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
  readonly color?: string;
}

/** Decoration only: whatever holds it carries the name. */
export function Icon({ name, size = 20, tone = 'ink', color }: Props): ReactNode {
  const skin = useSkin();
  return <Ionicons name={name} size={size} color={color ?? skin[tone]} aria-hidden />;
}
