import type {components} from '../generated/api';

export type Schemas = components['schemas'];

export type Allergen = Schemas['Allergen'];
export type Currency = Schemas['Currency'];
export type ErrorCode = Schemas['ErrorCode'];
export type ExposureLevel = Schemas['ExposureLevel'];
export type FoodCategory = Schemas['FoodCategory'];
export type MembershipRole = Schemas['MembershipRole'];
export type Rarity = Schemas['Rarity'];
export type Rating = Schemas['Rating'];
export type RewardImageName = Schemas['RewardImageName'];

export type Award = Schemas['AwardRead'];
export type Badge = Schemas['BadgeRead'];
export type BuiltInCatalog = Schemas['CatalogRead'];
export type Child = Schemas['ChildRead'];
export type CustomBadge = Schemas['CustomBadgeRead'];
export type Diet = Schemas['DietRead'];
export type ErrorDetails = Schemas['ErrorDetails'];
export type Food = Schemas['FoodRead'];
export type Invitation = Schemas['InvitationRead'];
export type Membership = Schemas['MembershipRead'];
export type Quest = Schemas['QuestRead'];
export type QuestCompletion = Schemas['QuestCompletionRead'];
export type Recipe = Schemas['RecipeRead'];
export type Redemption = Schemas['RedemptionRead'];
export type Reward = Schemas['RewardRead'];
export type User = Schemas['UserRead'];

/** The rules that an adult ticks. */
export type Exclusions = Pick<Child, 'excludedFoodIds' | 'excludedCategories' | 'excludedAllergens'>;
/** What the server resolves `Exclusions` to. */
export type HiddenItems = Pick<Child, 'hiddenFoodIds' | 'hiddenRecipeIds' | 'hiddenQuestIds'>;
