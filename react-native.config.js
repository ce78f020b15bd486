const iosOnly = { platforms: { android: null } };

// Android's depth data has no calibration, and VisionCamera's CameraX version differs from expo-camera's.
module.exports = {
  dependencies: {
    'react-native-vision-camera': iosOnly,
    'react-native-vision-camera-worklets': iosOnly,
    'react-native-nitro-image': iosOnly,
  },
};
