function configurePlatform(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          caller,
          presets: ['expo/internal/babel-preset'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|lucide-react-native|standard-navigation)',
    ],
  };
}

module.exports = {
  projects: [configurePlatform('ios'), configurePlatform('android')],
  testTimeout: 180_000,
  maxWorkers: '100%',
};
