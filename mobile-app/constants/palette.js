/** Colours for tags and avatars. A colour's name is the translation `colors.<id>`. */
export const PALETTE = [
  { id: 'blue', color: '#3B82F6' },
  { id: 'green', color: '#10B981' },
  { id: 'amber', color: '#F59E0B' },
  { id: 'pink', color: '#EC4899' },
  { id: 'violet', color: '#8B5CF6' },
  { id: 'red', color: '#EF4444' },
  { id: 'orange', color: '#F97316' },
  { id: 'lime', color: '#84CC16' },
  { id: 'cyan', color: '#06B6D4' },
  { id: 'indigo', color: '#4F46E5' },
  { id: 'brown', color: '#A16207' },
  { id: 'grey', color: '#64748B' },
];

/** Backgrounds of emoji avatars, the same in light and dark mode. */
export const AVATAR_TINTS = ['#DCFCE7', '#FEF3C7', '#DBEAFE', '#FCE7F3', '#FFEDD5', '#EDE9FE'];
