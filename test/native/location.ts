import { Platform } from 'react-native';

// Follows expo-location's LocationModule.kt and LocationModule.swift.

const HOSPITAL = { latitude: 52.2297, longitude: 21.0122 };
const NEXT_DISTRICT = { latitude: 52.25, longitude: 21.03 };

export class NativeLocation {
  /** What the user chooses when the system asks. */
  answer: 'precise' | 'approximate' | 'refuse' = 'precise';
  isOnline = true;
  private hasAsked = false;

  /** Approximate access counts as granted too. */
  private get granted() {
    return this.hasAsked && this.answer !== 'refuse';
  }

  modules() {
    return {
      ExpoLocation: {
        getForegroundPermissionsAsync: async () => ({ granted: this.granted }),
        requestForegroundPermissionsAsync: async () => {
          this.hasAsked = true;
          return { granted: this.granted };
        },
        getCurrentPositionAsync: async () => {
          if (!this.granted) throw new Error('Not authorized to use location services');
          return this.answer === 'precise'
            ? { coords: { ...HOSPITAL, accuracy: 40 } }
            : { coords: { ...NEXT_DISTRICT, accuracy: 2000 } };
        },
        geocodeAsync: async () => {
          if (Platform.OS === 'android' && !this.granted) throw new Error('Not authorized');
          if (!this.isOnline) throw new Error('Service not available');
          return [HOSPITAL];
        },
      },
    };
  }
}
