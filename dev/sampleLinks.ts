/** One made-up server of each protocol. The hosts are reserved for documentation. */
export const SAMPLE_LINKS: string[] = [
  'vless://5f0c7a52-93d1-4b6e-8a24-1c9e7d3b6f80@fra.example.net:443?security=reality&sni=www.example.com&fp=chrome&pbk=c2FtcGxlLXJlYWxpdHktcHVibGljLWtleS0wMDAwMDE&sid=6ba85179&flow=xtls-rprx-vision#Frankfurt',
  'trojan://sample-password@ams.example.net:443?type=ws&path=%2Fstream&sni=ams.example.net#Amsterdam',
  'ssh://sam:sample-password@home.example.org:22#Home%20server',
  'ss://aes-256-gcm:sample-password@198.51.100.24:8388#Tokyo',
  'vmess://0b8e4d16-27fa-4c39-9e51-6a7f2c8d4b03@nyc.example.net:443?type=grpc&serviceName=tunnel&security=tls#New%20York',
  'hysteria2://sample-password@sgp.example.net:443/?obfs=salamander&obfs-password=sample-obfs#Singapore',
];
