/** Made-up businesses and the categories that each supplies. `position` orders the categories. */
export const demoSellers = [
  {
    name: '미르전자',
    representative: '정미르',
    address: '경기 수원시 영통구 예시로 11',
    categories: [{ position: 0, name: '가전·디지털', englishName: 'Electronics', icon: 'television' }],
  },
  {
    name: '들녘푸드',
    representative: '한들녘',
    address: '전남 나주시 예시길 22',
    categories: [
      { position: 1, name: '신선식품', englishName: 'Fresh food', icon: 'red-apple' },
      { position: 2, name: '김치·간편식', englishName: 'Meals', icon: 'pot-of-food' },
    ],
  },
  {
    name: '온새미',
    representative: '오새미',
    address: '충북 청주시 흥덕구 예시로 33',
    categories: [
      { position: 3, name: '건강식품', englishName: 'Health', icon: 'pill' },
      { position: 6, name: '뷰티', englishName: 'Beauty', icon: 'lipstick' },
    ],
  },
  {
    name: '가온리빙',
    representative: '최가온',
    address: '경기 김포시 예시로 44',
    categories: [
      { position: 4, name: '주방', englishName: 'Kitchen', icon: 'cooking' },
      { position: 5, name: '생활·침구', englishName: 'Living', icon: 'couch-and-lamp' },
    ],
  },
  {
    name: '다솜패션',
    representative: '윤다솜',
    address: '서울 성동구 예시길 55',
    categories: [
      { position: 7, name: '패션의류', englishName: 'Clothing', icon: 'coat' },
      { position: 8, name: '잡화·주얼리', englishName: 'Bags & shoes', icon: 'handbag' },
    ],
  },
  {
    name: '누리레저',
    representative: '강누리',
    address: '강원 원주시 예시로 66',
    categories: [{ position: 9, name: '스포츠·여행', englishName: 'Outdoors', icon: 'tent' }],
  },
];
