import type { Schemas } from '@/lib/api';

export type Category = Schemas['Category'];
export type Household = Schemas['Household'];
export type Member = Schemas['Member'];
export type SharedItem<Selected extends Category = Category> = Extract<
  Schemas['SharedItem'],
  { category: Selected }
>;

export interface SharedProfile {
  id: string;
  displayName: string;
  ownerName: string;
}
