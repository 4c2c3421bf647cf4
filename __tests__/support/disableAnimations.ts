import { Platform } from 'react-native';

// Animated then finishes at once, instead of updating from timers outside act().
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
