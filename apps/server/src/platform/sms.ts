import { SolapiMessageService } from 'solapi';

export interface SmsSender {
  send(message: { to: string; text: string }): Promise<void>;
}

export function createSolapiSmsSender(apiKey: string, apiSecret: string, from: string): SmsSender {
  const service = new SolapiMessageService(apiKey, apiSecret);
  return {
    async send(message) {
      await service.send({ from, ...message });
    },
  };
}
