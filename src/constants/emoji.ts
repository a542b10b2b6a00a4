export const GOAL_ICONS = [
  '🎯',
  '☂️',
  '🏖️',
  '✈️',
  '🏠',
  '🚗',
  '🚲',
  '💻',
  '🎓',
  '💍',
  '👶',
  '🎁',
] as const;

export const CATEGORY_ICONS = [
  '🏷️',
  '🍔',
  '☕',
  '🛒',
  '🚌',
  '⛽',
  '🛍️',
  '🧾',
  '🏠',
  '💊',
  '🎉',
  '🎁',
  '✈️',
  '🐾',
  '📦',
  '💼',
  '🏦',
  '📈',
] as const;

/** Icons for records that have no category. */
export const RECORD_KIND_ICONS = {
  regular: '💰',
  opening: '🌱',
  move: '🔀',
  correction: '⚖️',
} as const;
