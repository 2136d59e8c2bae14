import '../global.css';

export { CrashScreen as ErrorBoundary } from '@/providers/CrashScreen';
export { RootLayout as default } from '@/providers/RootLayout';
