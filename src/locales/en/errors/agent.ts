export const agentErrors = {
  id_number_mismatch: 'That account has a different ID number.',
};
