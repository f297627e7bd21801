// The phone's entry point: the app on its real services.

import { createPhoneServices } from './src/services/createPhoneServices';
import { startOnPhone } from './src/startOnPhone';

startOnPhone(createPhoneServices());
