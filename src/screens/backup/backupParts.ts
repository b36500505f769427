export const BACKUP_PARTS = [
  { name: 'layout', icon: 'view-grid-outline' },
  { name: 'history', icon: 'history' },
  { name: 'totals', icon: 'counter' },
  { name: 'settings', icon: 'cog-outline' },
] as const;
