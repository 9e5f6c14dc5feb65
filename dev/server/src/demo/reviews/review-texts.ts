// Every sentence is made up.

/** By a word in the product's title. */
const PRODUCT_REMARKS: Record<string, string[]> = {
  청소기: ['머리카락이랑 먼지가 한 번에 정리돼요.', '청소하는 시간이 절반으로 줄었어요.'],
  에어프라이어: [
    '고구마와 생선이 겉은 바삭하고 속은 촉촉하게 익어요.',
    '기름이 안 튀어서 설거지가 줄었어요.',
  ],
  밥솥: ['잡곡밥이 찰지게 잘돼요.', '밥맛이 달라졌다고 식구들이 먼저 알아보네요.'],
  사과: ['아삭하고 달아서 아침마다 한 알씩 먹어요.', '멍든 것 하나 없이 왔어요.'],
  이불: ['가볍고 포근해서 아침에 일어나기 싫어요.', '세탁하고도 뭉치지 않아요.'],
};

const CATEGORY_REMARKS: Partial<Record<string, string[]>> = {
  '가전·디지털': [
    '설명서 없이도 바로 쓸 만큼 조작이 쉬워요.',
    '디자인이 깔끔해서 어디에 둬도 잘 어울려요.',
    '오래 쓰던 걸 바꿨는데 진작 살 걸 그랬어요.',
    '한 달 가까이 매일 쓰는데 잔고장이 없어요.',
  ],
  신선식품: [
    '상한 것 하나 없이 싱싱하게 왔어요.',
    '마트에서 고른 것보다 상태가 좋아요.',
    '양이 넉넉해서 딸네 집이랑 나눠 먹었어요.',
    '입 짧은 남편도 맛있다고 하네요.',
  ],
  '김치·간편식': [
    '간이 세지 않아 우리 집 입맛에 잘 맞아요.',
    '바쁜 날 꺼내 먹기 딱 좋아요.',
    '손주들이 올 때마다 찾아요.',
    '집에서 만든 것처럼 맛이 깔끔해요.',
  ],
  건강식품: [
    '아침마다 챙겨 먹기 간편해요.',
    '부모님께 보내 드렸더니 좋아하셨어요.',
    '소비기한이 넉넉한 걸로 왔어요.',
    '먹기 부담스럽지 않아서 꾸준히 먹고 있어요.',
  ],
  주방: [
    '씻기 편해서 매일 손이 가요.',
    '마감이 매끈하고 튼튼해 보여요.',
    '네 식구 살림에 크기가 알맞아요.',
    '주방 분위기가 환해졌어요.',
  ],
  '생활·침구': [
    '새 제품 냄새가 거의 없어서 바로 썼어요.',
    '매일 쓰는 거라 따져 보고 골랐는데 잘 샀어요.',
    '써 보고 친정에도 하나 보냈어요.',
    '가격에 비해 품질이 좋아요.',
  ],
  뷰티: [
    '예민한 편인데 편하게 쓰고 있어요.',
    '딸이 써 보더니 자기 것도 사 달래요.',
    '아침 준비할 때 꼭 쓰게 돼요.',
    '포장이 고급스러워 선물하기에도 좋겠어요.',
  ],
  패션의류: [
    '평소 사이즈로 주문하니 잘 맞아요.',
    '화면에서 본 색 그대로예요.',
    '소재가 부드러워 하루 종일 편해요.',
    '바느질이 꼼꼼하고 실밥도 없어요.',
  ],
  '잡화·주얼리': [
    '실물이 더 고급스러워요.',
    '어느 옷에나 잘 어울려요.',
    '모임에 나갔더니 다들 어디서 샀냐고 물어요.',
    '생일 선물로 드렸는데 무척 좋아하셨어요.',
  ],
  '스포츠·여행': [
    '초보도 쓰기 어렵지 않아요.',
    '생각보다 튼튼해서 오래 쓰겠어요.',
    '주말마다 잘 쓰고 있어요.',
    '같이 다니는 친구도 따라 샀어요.',
  ],
};

const CLOSINGS_BY_RATING: Partial<Record<number, string[]>> = {
  5: [
    '방송 보고 바로 주문하길 잘했어요.',
    '배송도 빠르고 포장도 꼼꼼했어요.',
    '쿠폰까지 써서 기분 좋게 샀습니다.',
    '주변에도 추천했어요.',
    '아주 만족합니다.',
  ],
  4: [
    '가격만 조금 더 내려가면 좋겠어요.',
    '배송이 하루 늦어서 별 하나 뺐어요.',
    '포장이 좀 과한 것 말고는 만족해요.',
  ],
  3: ['다만 방송을 보고 기대한 만큼은 아니에요.', '그런데 상자가 찌그러져 와서 아쉬웠어요.'],
};

function pickSentence(sentences: string[] = [], index: number): string {
  return sentences[index % sentences.length] ?? '';
}

/** Consecutive values of `variantIndex` give different texts. */
export function composeReviewText(
  product: { title: string; categoryName: string },
  rating: number,
  variantIndex: number,
): string {
  const remarks = Object.entries(PRODUCT_REMARKS)
    .flatMap(([keyword, sentences]) => (product.title.includes(keyword) ? sentences : []))
    .concat(CATEGORY_REMARKS[product.categoryName] ?? []);
  return `${pickSentence(remarks, variantIndex)} ${pickSentence(CLOSINGS_BY_RATING[rating], variantIndex)}`.trim();
}
