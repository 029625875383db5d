// Made by tools/data/pitch.ts. NOTICE.txt gives the source and its licence.
export const shards = [
  () => import('./pitch00'),
  () => import('./pitch01'),
  () => import('./pitch02'),
  () => import('./pitch03'),
  () => import('./pitch04'),
  () => import('./pitch05'),
  () => import('./pitch06'),
  () => import('./pitch07'),
  () => import('./pitch08'),
  () => import('./pitch09'),
  () => import('./pitch10'),
  () => import('./pitch11'),
  () => import('./pitch12'),
  () => import('./pitch13'),
  () => import('./pitch14'),
  () => import('./pitch15'),
];
