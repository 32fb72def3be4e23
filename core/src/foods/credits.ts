/** The publishers of the food composition tables behind the catalogue, as each asks to be credited. */
export const FOOD_DATA_CREDITS: readonly string[] = [
  'U.S. Department of Agriculture, Agricultural Research Service. 2024. USDA Food and Nutrient Database for Dietary Studies 2021-2023.',
  'US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. USDA National Nutrient Database for Standard Reference, Release 28.',
  'Anses. 2025. Table de composition nutritionnelle des aliments Ciqual 2025. https://doi.org/10.57745/RDMHWY',
  '「日本食品標準成分表（八訂）増補2023年」（文部科学省）を加工して作成',
  '衛生福利部食品藥物管理署，食品營養成分資料集（2024）。依政府資料開放授權條款第1版釋出 https://data.gov.tw/license',
  '출처: 식품의약품안전처·농촌진흥청·국립수산과학원, 전국통합식품영양성분정보 표준데이터 (공공데이터포털)',
];
