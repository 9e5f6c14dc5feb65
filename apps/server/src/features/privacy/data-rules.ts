import type { MediaPrefix } from '../../platform/media/media-store.ts';

/**
 * What deleting an account does to every column, as rule → table → whitespace-separated column names.
 * data-rules.test.ts fails on a column that is not listed exactly once, and on a rule that is not carried out.
 */
export const columnRules = {
  /** Deleted or blanked by the time that the member is anonymised. */
  erased: {
    addresses: `
      address address_detail delivery_note id postcode recency recipient_name recipient_phone user_id`,
    broadcast_alarms: 'broadcast_id user_id',
    cart_lines: 'broadcast_id is_selected live_stream_id option_id position product_id qty sku_id user_id',
    consents: 'granted_at id kind user_id withdrawn_at',
    content_reports: 'comment_id content_id created_at is_open post_id reason review_id user_id',
    device_tokens: 'delivered_sequence session_id token user_id',
    event_entries: `
      address applied_at comment event_id id is_notice_due is_picked option_id order_id position status
      user_id`,
    held_notice_recipients: 'cause_key user_id',
    idempotency_keys: 'created_at key request_hash result_id user_id',
    live_alarms: 'live_stream_id user_id',
    live_chat_authors: 'is_muted last_sent_at live_stream_id user_id',
    live_messages: 'created_at id idempotency_key is_deleted is_host live_stream_id sequence text user_id',
    member_blocks: 'blocked_user_id user_id',
    muted_notification_kinds: 'kind user_id',
    notifications: 'cause_key created_at is_read message params sequence target_id type user_id',
    password_resets: 'expires_at token_hash user_id',
    phone_verifications: 'attempt_count code_hash expires_at id phone verified_at',
    post_comments: 'created_at hidden_reason id position post_id text user_id',
    post_likes: 'post_id user_id',
    posts: 'comment_count created_at hidden_reason id like_count photo_ids text user_id',
    reviews: `
      created_at hidden_reason id is_edited is_sponsored option_label order_line_id photo_ids product_id
      rating text user_id`,
    saved_products: 'list position product_id user_id',
    sessions: 'created_at device_name expires_at id user_id',
    users: 'biometric_enabled email level name password_hash phone role',
  },

  /** Cannot be looked up by member, and is deleted for everyone after 30 days at most. */
  erasedOnExpiry: {
    rate_limits: 'expire key points',
    spreadsheet_imports: 'file_name preview report',
    spreadsheet_import_batches: 'rows_json',
  },

  /** Purged after 3 years. A photo that is in no chat or inquiry is erased instead. */
  retainedWithComplaint: {
    chat_messages: `
      client_key id kind order_id photo_ids product_id sender_id sent_at sequence text thread_id`,
    chat_threads: `
      closed_at consultant_id consultant_read_sequence created_at first_answered_at id last_message_at
      member_read_sequence position status user_id`,
    inquiries: `
      created_at first_answered_at id is_private order_id position product_id status status_changed_at title
      user_id`,
    inquiry_posts: 'author_id body created_at id inquiry_id is_answer photo_ids position',
    photos: 'created_at id is_public reader_id record_id user_id',
  },

  /** Purged after 5 years. A coupon that no order used is erased instead. */
  retainedWithOrder: {
    bank_transfers: `
      account_number attempt_id bank_name due_at encrypted_refund_account issued_at remind_at`,
    cash_receipts: 'attempt_id encrypted_identifier is_issued purpose requested_at',
    deposit_reports: 'deposited_at deposit_id source',
    deposits: `
      account_number amount_won attempt_id deposited_at depositor_name id outcome recorded_at resolution
      transaction_id`,
    exported_shipments: 'export_id shipment_id',
    gifts: `
      code created_at expires_at id message order_id recipient_name recipient_phone remind_at sender_id
      status`,
    ledger_entries: 'amount_won attempt_id cause_key created_at id kind order_id',
    order_claim_adjustments: 'amount_won claim_id kind source_id',
    order_claim_units: `
      claim_id option_label order_line_id replacement_label replacement_sku_id sku_id unit_index`,
    order_claims: `
      carrier cause closed_at created_at due_on goods_won id is_by_staff kind order_id position reason
      refund_won rejection_reason status tracking_number`,
    order_discounts: 'amount kind min_order name order_id scope_sku_ids source_id',
    order_lines: `
      broadcast_id id image lead_days live_stream_id option_id option_label order_id position
      preorder_starts_at product_id qty shipment_id sku_id title unit_price`,
    order_units: `
      card_discount cart_coupon_discount line_coupon_discount order_line_id status total unit_index`,
    orders: `
      address attempt_id broadcast_id card_discount coupon_discount created_at delete_at gift_id id
      is_from_cart is_preorder is_sponsored live_stream_id number paid_at payment_method shipping_fee status
      subtotal total user_id`,
    payment_attempts: 'amount_won created_at expires_at id method next_lookup_at order_id status user_id',
    refunds: 'amount_won attempt_id cause_key id requested_at sent_at',
    reviewed_order_lines: 'order_line_id',
    shipments: `
      carrier delivered_at delivery_date id order_id position preparing_at seller_id shipped_at shipping_fee
      shipping_type status tracking_number`,
    user_coupons: 'claimed_at coupon_id expires_at id issue_key used_order_id user_id',
  },

  /** The phone hash, and the record of what staff did, whose ids then lead to an empty profile. */
  retainedIndefinitely: {
    staff_log_entries: 'action created_at id input staff_id status_code target_id',
    stock_adjustments: 'reason staff_id',
    welcomed_phones: 'phone_hash',
  },

  /** Says nothing about a member. Sellers' and hosts' details are business information that the mall publishes. */
  notPersonal: {
    account_deletions: 'anonymized_at due_at user_id',
    app_error_counts: 'app_version day device error_name event_count fingerprint is_fatal position source',
    banners: `
      category_id ends_at event_id id image link_id link_kind position product_id starts_at subtitle title
      version`,
    broadcast_products: 'broadcast_id position product_id',
    broadcasts: 'channel ends_at id starts_at title version',
    card_benefits: 'discount_percent id max_discount min_order payment_method valid_to version',
    categories: 'english_name id image name position version',
    channels: 'id stream_url version',
    chat_hours: `
      after_hours_message closing_minute id opening_minute opens_on_holidays opens_on_weekends version`,
    chat_saved_replies: 'id text title version',
    coupons: `
      applies_to broadcast_id claimed_count created_at id kind level_required max_discount min_order name
      per_user_limit product_scope source total_limit valid_days valid_from valid_to value version`,
    dashboard_low_stock_skus: 'sku_id',
    dashboard_rollups: 'bucket_start item_count metric subject_id total',
    dashboard_watermark: 'id rolled_up_until',
    events: `
      announced_at apply_until capacity coupon_id coupon_timing description final_entry_count id level_required
      opens_at product_id title type version`,
    held_notices: 'cause_key message params target_id type',
    holidays: 'day id name version',
    imported_holiday_years: 'year',
    imported_stock_counts: 'import_id sku_id stock',
    live_coupon_drops: 'coupon_id id live_stream_id',
    live_stream_products: 'chapter_seconds first_pinned_at live_stream_id position product_id',
    live_streams: `
      disconnected_at ended_at heart_count host_name id key_version notice pinned_product_id
      recording_status replay_url slow_mode_seconds starts_at status stream_url title
      unreachable_since version`,
    live_viewer_counts: 'live_stream_id minute peak_count process_id reported_at viewer_count',
    live_word_list: 'allowed_words banned_words is_only_row version',
    membership_reviews: 'completed_at last_user_id month range_end_id',
    pictures: 'id unused_since',
    policy_versions: 'english_text kind korean_text published_at version',
    product_listings: `
      category_id created_at_ms discount_basis_points popularity product_id sale_price search_text
      shipping_type`,
    product_options: 'extra_price id is_removed label position product_id',
    product_ratings: 'product_id rating_counts rating_sum review_count',
    products: `
      category_id code created_at description discount_basis_points id images lead_days list_price
      per_member_limit sale_price seller_id shipping_type status title version`,
    screen_view_counts: 'app_version day event_count platform screen',
    sellers: 'address business_number email id mail_order_number name phone representative version',
    shipment_exports: 'created_at id seller_id shipment_count',
    spreadsheet_import_batches: 'import_id position',
    spreadsheet_imports: 'created_at id kind processed_row_count row_count status',
    stock_adjustments: 'created_at delta id product_id sku_id stock_after',
    stock_levels: 'product_id sku_id stock',
    stock_movements: 'cause_key created_at delta sku_id',
    topic_sequences: 'last_sequence topic',
    users: 'created_at deletion_requested_at id',
    virtual_accounts: 'available_at is_in_pool number',
  },
};

/** The same for the top-level directories of the media store. */
export const fileRules: Record<MediaPrefix, keyof typeof columnRules> = {
  // A file is removed together with its row in `photos`.
  users: 'retainedWithComplaint',
  pictures: 'notPersonal',
  'live-recordings': 'notPersonal',
};
