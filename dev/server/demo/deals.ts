import sharp from 'sharp';
import { type Demo, getDateInDays, setDaysAgo } from './people';

function drawPicture(background: string, shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="600"><rect width="960" height="600" fill="${background}"/>${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

const bicycle = `<g fill="none" stroke-width="14" stroke-linecap="round" stroke-linejoin="round">
  <g stroke="#31353F"><circle cx="320" cy="370" r="105"/><circle cx="640" cy="370" r="105"/><path d="M375 195h70M560 165h60"/></g>
  <path stroke="#DF1C41" d="M320 370l105-125h165L470 370zM470 370l-60-170M640 370l-75-200"/></g>`;

const tickets = `<g stroke="#FFFFFF" stroke-width="8">
  <rect x="270" y="170" width="400" height="190" rx="20" fill="#7E3AF2" transform="rotate(-12 480 300)"/>
  <rect x="290" y="250" width="400" height="190" rx="20" fill="#F17B2C"/><path d="M590 262v170" stroke-dasharray="14 14"/>
  <path d="M410 305v80l70-40z" fill="#FFFFFF"/></g>`;

export async function seedDeals(demo: Demo): Promise<void> {
  const { employee, engineer, payrollOfficer, glassblower, assembler, designer, salesperson } = demo.people;
  setDaysAgo(demo, 6);
  await glassblower.call('POST /deals', {
    body: {
      title: '15 % off at the Croix-Rousse climbing gym',
      description: 'Show your badge at the desk. It applies to single entries and ten-visit cards.',
      expiresAt: getDateInDays(60),
    },
  });

  setDaysAgo(demo, 3);
  await payrollOfficer.call('POST /deals', {
    body: {
      title: 'Cinema tickets at the group price',
      description:
        'I am ordering a book of fifty. Write to me with how many you want; they are valid for a year.',
      priceCents: 6_90,
      photoId: await payrollOfficer.uploadFile(await drawPicture('#FFF1DC', tickets)),
      expiresAt: getDateInDays(9),
    },
  });

  setDaysAgo(demo, 1);
  await employee.call('POST /deals', {
    body: {
      title: 'City bike, size M',
      description:
        'Serviced in the autumn, with new tyres and a lock. You can try it in the courtyard at lunchtime.',
      priceCents: 120_00,
      photoId: await employee.uploadFile(await drawPicture('#DDEBFF', bicycle)),
      expiresAt: getDateInDays(20),
    },
  });

  const { id } = await assembler.call('POST /deals', {
    body: {
      title: 'Double your savings in a month',
      description: 'My cousin has a trading method. Ask me for the referral link.',
      expiresAt: getDateInDays(30),
    },
  });
  for (const reporter of [engineer, designer, salesperson])
    await reporter.call('POST /deals/:id/report', { params: { id } });
}
