export { OtpScreen as default } from '@/account/sign-in/otp-screen';
