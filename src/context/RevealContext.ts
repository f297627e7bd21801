// Lets a part of a scrolling screen bring itself to the top. Elsewhere, asking
// does nothing.

import { createContext } from 'react';
import type { View } from 'react-native';

export const RevealContext = createContext<(part: View) => void>(() => {});
