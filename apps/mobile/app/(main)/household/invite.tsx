export { InviteScreen as default } from '@/features/household';
