import { render } from '@testing-library/react-native';

import { UiProviders } from '@/components/app/UiProviders';
import { ServicesContext } from '@/hooks/useServices';
import { createAppServices } from '@/services/appServices';

import { createFakeDevice } from './fakeDevice';

/** Renders one component with the theme, translations and services, but without navigation. */
export function renderComponent(element) {
  const services = createAppServices(createFakeDevice().adapters, '');

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <UiProviders isDark={false}>{children}</UiProviders>
      </ServicesContext>
    );
  }

  return render(element, { wrapper: Providers });
}
