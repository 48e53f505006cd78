export { DeleteAccountScreen as default } from '@/account/leaving/delete-account-screen';
