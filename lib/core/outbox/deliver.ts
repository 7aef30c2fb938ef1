import type { Swipe } from '@/domain/types/application';
import type { Message } from '@/domain/types/chat';
import { ApiError } from '@/lib/api/api-error';
import type { Client } from '@/lib/api/create-client';
import { type AppSocket, request } from '@/lib/core/socket';
import type { OutboxItem } from './items';

export interface Receipt {
  swipe?: Swipe;
  message?: Message;
}

function emptyReceipt(answer: unknown): Receipt {
  if (answer !== undefined) throw new ApiError('offline');
  return {};
}

export async function deliver(item: OutboxItem, client: Client, socket: AppSocket): Promise<Receipt> {
  const { clientId } = item;
  switch (item.kind) {
    case 'swipe': {
      const swipe = await client('POST /swipes', {
        body: { jobId: item.card.id, direction: item.direction, clientId },
      });
      // Some Wi-Fi portals answer everything with a success of their own.
      if (swipe?.clientId !== clientId) throw new ApiError('offline');
      return { swipe };
    }
    case 'undo':
      return emptyReceipt(await client('POST /swipes/undo', { body: { swipeClientId: item.swipeClientId } }));
    case 'save':
      return emptyReceipt(await client('PUT /saved-jobs/:id', { id: item.card.id }));
    case 'unsave':
      return emptyReceipt(await client('DELETE /saved-jobs/:id', { id: item.card.id }));
    case 'message': {
      const { conversationId, body, interview, sentence } = item;
      return request(socket, 'message:send', { conversationId, body, clientId, interview, sentence });
    }
  }
}
