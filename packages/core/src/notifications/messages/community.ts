import type { MessageCatalog } from '../types.ts';

export const communityMessages = {
  // Does not quote the comment, which may be hidden or deleted later.
  postCommented: {
    type: 'post',
    ko: { title: '내 글에 댓글이 달렸어요', body: '커뮤니티에서 새 댓글을 확인해 보세요.' },
    en: { title: 'New comment on your post', body: 'Read it in the community.' },
  },
  reviewHidden: {
    type: 'review',
    ko: { title: '리뷰가 숨김 처리됐어요', body: '사유: {{reason}}' },
    en: { title: 'Your review was hidden', body: 'Reason: {{reason}}' },
  },
  reviewRestored: {
    type: 'review',
    ko: { title: '리뷰가 다시 공개됐어요', body: '사유: {{reason}}' },
    en: { title: 'Your review is visible again', body: 'Reason: {{reason}}' },
  },
  postHidden: {
    type: 'post',
    ko: { title: '게시글이 숨김 처리됐어요', body: '사유: {{reason}}' },
    en: { title: 'Your post was hidden', body: 'Reason: {{reason}}' },
  },
  postRestored: {
    type: 'post',
    ko: { title: '게시글이 다시 공개됐어요', body: '사유: {{reason}}' },
    en: { title: 'Your post is visible again', body: 'Reason: {{reason}}' },
  },
  commentHidden: {
    type: 'post',
    ko: { title: '댓글이 숨김 처리됐어요', body: '사유: {{reason}}' },
    en: { title: 'Your comment was hidden', body: 'Reason: {{reason}}' },
  },
  commentRestored: {
    type: 'post',
    ko: { title: '댓글이 다시 공개됐어요', body: '사유: {{reason}}' },
    en: { title: 'Your comment is visible again', body: 'Reason: {{reason}}' },
  },
} as const satisfies MessageCatalog;
