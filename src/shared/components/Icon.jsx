import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useColors } from '../theme/index.js';

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'ink' }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[tone]} />;
});
