import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { isSecureHttpUrl } from '@/core/urls';
import { getApiUrl } from '@/src/services/apiUrl';
import { createPlatformDependencies } from '@/src/services/platformDependencies';

const apiUrl = getApiUrl();
if (!isSecureHttpUrl(apiUrl))
  throw new Error(`the API address must use https unless it is a loopback address, received ${apiUrl}`);

const dependencies = createPlatformDependencies(apiUrl);
registerRootComponent(() => <Root dependencies={dependencies} />);
