export { EditProfileScreen as default } from '@/account/profile/edit-profile-screen';
