export const APP_NAME = 'Homeport';
export const APP_PACKAGE_NAME = 'app.homeport.vpn';

/** Links that the notification and the tile open; core/internal/systemui emits them. */
export const APP_LINKS = {
  vpn: 'homeport://vpn',
  control: 'homeport://control',
  switchToVpn: 'homeport://switch-to-vpn',
};
