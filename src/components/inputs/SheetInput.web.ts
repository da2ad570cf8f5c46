// The sheet library's own input throws in a browser.
export {TextInput as SheetInput} from 'react-native';
