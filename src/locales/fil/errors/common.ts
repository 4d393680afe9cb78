import type { commonErrors as english } from '../../en/errors/common';

export const commonErrors: typeof english = {
  offline:
    'Hindi makakonekta sa Gaan. Tingnan ang internet mo, tapos subukan ulit.',
  timeout: 'Masyadong natatagalan. Ligtas itong subukan ulit.',
  unexpected: 'May nangyaring problema. Pakisubukan ulit.',
  request_in_progress:
    'Pina-process pa ang huli mong request. Maghintay sandali, tapos subukan ulit.',
  previous_request_applied:
    'Natuloy ang nauna mong request, kaya hindi namin ito ipinadala. Tingnan muna ang mga loan at wallet mo.',
  request_malformed:
    'Hindi namin mabasa ang request. I-update ang app, tapos subukan ulit.',
  idempotency_key_required:
    'Hindi namin mabasa ang request. I-update ang app, tapos subukan ulit.',
  method_not_allowed:
    'Hindi namin mabasa ang request. I-update ang app, tapos subukan ulit.',
  signature_invalid:
    'Hindi namin mabasa ang request. I-update ang app, tapos subukan ulit.',
  unauthenticated: 'Mag-sign in ulit.',
  forbidden: 'Hindi iyan puwede sa account na ito.',
  not_found: 'Hindi namin iyan mahanap.',
  idempotency_key_reused: 'Na-process na ang request na iyan.',
  request_too_large: 'Masyado itong malaki para ipadala.',
  field_invalid: 'Pakitingnan ulit ang inilagay mo.',
  field_required: 'Pakisagutan ito.',
  field_length_invalid: 'Masyado itong maikli o mahaba.',
  text_invalid: 'May character dito na hindi namin ma-save.',
  rate_limited: 'Masyadong maraming subok. Maghintay muna sandali.',
  internal_error: 'Nagkaproblema sa amin. Pakisubukan ulit.',
  service_unavailable: 'Busy ang Gaan ngayon. Pakisubukan ulit.',
  not_approved: 'Kailangan munang ma-approve ang application mo.',
  limit_exceeded: 'Lampas sa natitirang limit mo',
  borrowing_overdue: 'Bayaran muna ang overdue para makahiram ulit.',
  borrowing_frozen:
    'Naka-pause ang paghiram sa account mo. Mag-chat sa amin para matulungan ka.',
  deletion_requested:
    'Naka-pause ang mga bagong loan dahil hiniling mong burahin ang data mo.',
  security_hold:
    'Para sa seguridad mo, maghintay ng 24 oras matapos mag-reset ng PIN o magpalit ng number.',
  wallet_insufficient: 'Kulang ang laman ng wallet mo.',
  loan_ended: 'Tapos o na-cancel na ang loan na ito.',
  loan_not_disbursed:
    'Magsisimula ang loan na ito kapag natanggap mo na ang item o cash.',
};
