import {lazy} from 'react';

// The player is a ninth of the app's script, and only "Inbox zero" needs it.
export const Lottie = lazy(() => import('./lottiePlayer.web'));
