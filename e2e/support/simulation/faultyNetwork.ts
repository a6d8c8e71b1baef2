import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

/** A request on its way to the server or, once it has a response, on its way back. */
interface Exchange {
  config: InternalAxiosRequestConfig;
  response?: AxiosResponse;
  resolve(response: AxiosResponse): void;
  reject(error: Error): void;
}

/** timeOut fails the request in the app, but the server can still receive it at a later step. */
type NetworkEvent = 'deliver' | 'drop' | 'duplicate' | 'timeOut';

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;

const sendRequest = axios.getAdapter('http');

/** Holds every request and response until applyEvent selects it, which delays and reorders them. */
export function createFaultyNetwork() {
  const exchanges: Exchange[] = [];
  const serverResponses: AxiosResponse[] = [];
  let lastRequest: Promise<unknown> = Promise.resolve();
  let isReliable = true;

  async function sendToServer(config: InternalAxiosRequestConfig) {
    // One request at a time keeps serverResponses in the order of the server's transactions.
    const request = lastRequest.then(() => sendRequest(config));
    lastRequest = request;
    const response = await request;
    serverResponses.push({ ...response, data: JSON.parse(response.data || 'null') });
    return response;
  }

  const httpAdapter: AxiosAdapter = config =>
    isReliable
      ? sendToServer(config)
      : new Promise((resolve, reject) => exchanges.push({ config, resolve, reject }));

  async function deliverExchange(exchange: Exchange) {
    if (exchange.response) {
      exchange.resolve(exchange.response);
    } else {
      exchanges.push({ ...exchange, response: await sendToServer(exchange.config) });
    }
  }

  /** Applies event to the exchange at index, modulo their count. */
  async function applyEvent(event: NetworkEvent, index: number) {
    if (exchanges.length === 0) {
      return;
    }
    const [exchange] = exchanges.splice(index % exchanges.length, 1);
    if (event === 'duplicate' || event === 'timeOut') {
      exchanges.push({ config: exchange.config, resolve() {}, reject() {} });
    }
    if (event === 'drop' || event === 'timeOut') {
      exchange.reject(new Error(`Simulated network event ${event}`));
    } else {
      await deliverExchange(exchange);
    }
  }

  return {
    httpAdapter,
    /** Every response that the server has sent, whether or not the app received it. */
    serverResponses,
    applyEvent,
    startFaults() {
      isReliable = false;
    },
    /** Also delivers everything that is still held, newest first, so that it arrives out of order. */
    async stopFaults() {
      isReliable = true;
      while (exchanges.length > 0) {
        await applyEvent('deliver', exchanges.length - 1);
      }
    },
  };
}
