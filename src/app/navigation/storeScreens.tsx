export const storeScreens = <></>;
