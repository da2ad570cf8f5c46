import {setWasmUrl} from '@lottiefiles/dotlottie-react';

// The player would otherwise fetch its engine from a CDN.
setWasmUrl('/dotlottie-player.wasm');

export {default} from 'lottie-react-native';
