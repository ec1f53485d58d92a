// A valid request for each endpoint of accounts, businesses and members.
import { TRADE_FEATURES } from '@pedhi/core/api/team/businesses';
import { each, idOf, page, party } from './sample-values.ts';

export function ofAccounts({ accounts, invitation }, role) {
  const { email, code, phone, phoneCode, device, passkey, newPasskey, passkeyAnswer } = accounts[role];
  const deviceName = 'Redmi Note 13';
  const business = { legalName: 'Asha Agencies', ...party, fyStartMonth: 4 };
  return {
    ...each('getHealth getOpenApi signOut getAccount removePhone beginPasskey beginPasskeySignIn', {}),
    ...each('getBusiness getHome getProgress', {}),
    ...each('listDevices listPasskeys listMemberships listMembers', page),
    requestCode: { email, alsoBySms: false },
    signIn: { email, code, deviceName },
    updateAccount: { name: 'Asha R', language: 'hi' },
    requestPhoneCode: { phone },
    verifyPhone: { phone, code: phoneCode },
    requestEmailCode: { email: `new.${email}` },
    changeEmail: { email: `new.${email}`, code },
    signOutEverywhere: {},
    closeBusiness: { legalName: 'Asha Traders' },
    signOutDevice: idOf(device),
    deleteAccount: { email },
    signInWithPasskey: { ...passkeyAnswer, deviceName },
    addPasskey: { ...newPasskey, deviceName },
    removePasskey: idOf(passkey),
    createBusiness: business,
    updateBusiness: {
      ...business,
      fssai: '11223344556677',
      composition: false,
      equalHalves: true,
      gstRates: [5, 18],
      tradeFeatures: [...TRADE_FEATURES],
    },
    ...each('installApp uninstallApp', { appKey: 'ecommerce' }),
    ...each('getMember removeMember', idOf(invitation)),
    inviteMember: { email: 'uma@example.test', name: 'Uma Rao', role: 'accountant' },
    changeRole: { id: invitation.id, role: 'salesperson' },
    listStaff: { ...page, work: 'deliveries.work' },
    listAuditEntries: { ...page, topic: 'team' },
  };
}
