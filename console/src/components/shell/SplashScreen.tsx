import { Center, Loader } from '@mantine/core';

export function SplashScreen() {
  return (
    <Center h="100dvh" role="status" aria-label="Loading">
      <Loader />
    </Center>
  );
}
