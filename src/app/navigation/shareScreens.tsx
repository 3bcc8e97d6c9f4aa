export const shareScreens = <></>;
