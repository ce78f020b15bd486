import { Linking } from 'react-native';
import { showError } from './use-toast';

/** Opens a web page in the browser. */
export const openLink = (url: string): Promise<void> => Linking.openURL(url).catch(showError);
