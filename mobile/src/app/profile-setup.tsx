export { ProfileSetupScreen as default } from '@/account/profile/profile-setup-screen';
