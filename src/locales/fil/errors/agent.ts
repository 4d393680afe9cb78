import type { agentErrors as english } from '../../en/errors/agent';

export const agentErrors: typeof english = {
  id_number_mismatch: 'Iba ang ID number ng account na iyan.',
};
